import { computeBoardLayout, findLaneIndex, getEdgeDirection } from '../../src/rules/boardLayout';

const VIEWPORT = { width: 390, height: 600 };

function computeMatrixLayout({ width = VIEWPORT.width, fontScale = 1 } = {}) {
  return computeBoardLayout({ preferredArrangement: 'grid', laneCount: 4, width, fontScale });
}

function computeKanbanLayout({ width = VIEWPORT.width, fontScale = 1 } = {}) {
  return computeBoardLayout({ preferredArrangement: 'row', laneCount: 3, width, fontScale });
}

describe('layout', () => {
  test('the matrix is a two-by-two grid on a small phone', () => {
    expect(computeMatrixLayout({ width: 360 })).toMatchObject({ rowCount: 2, columnCount: 2 });
  });

  test('the matrix gives each quadrant a page at a width of 320', () => {
    expect(computeMatrixLayout({ width: 320 }).pageOffsets).toHaveLength(4);
  });

  test('the matrix gives each quadrant a page when text is large', () => {
    expect(computeMatrixLayout({ fontScale: 2 }).pageOffsets).toHaveLength(4);
  });

  test('a tablet shows all Kanban columns at once', () => {
    expect(computeKanbanLayout({ width: 820 }).pageOffsets).toEqual([]);
  });

  test.each([0, 1, 2, 3])('page %i shows the whole of its lane', laneIndex => {
    const { padding, gap, laneWidth, pageOffsets } = computeMatrixLayout({
      width: 320,
      fontScale: 2,
    });
    const left = padding + laneIndex * (laneWidth + gap) - pageOffsets[laneIndex];

    expect(left).toBeGreaterThanOrEqual(padding);
    expect(left + laneWidth).toBeLessThanOrEqual(320 - padding);
  });
});

describe('drop target', () => {
  test.each([
    [{ x: 0, y: 0 }, 0],
    [{ x: 196, y: 299 }, 1],
    [{ x: 194, y: 301 }, 2],
    [{ x: 390, y: 599 }, 3],
  ])('%o is over quadrant index %i', (point, expectedIndex) => {
    expect(findLaneIndex(computeMatrixLayout(), VIEWPORT, 0, point)).toBe(expectedIndex);
  });

  test('the column under a still pointer follows the scroll offset', () => {
    const layout = computeKanbanLayout();
    const laneIndices = layout.pageOffsets.map(offset =>
      findLaneIndex(layout, VIEWPORT, offset, { x: 195, y: 100 }),
    );

    expect(laneIndices).toEqual([0, 1, 2]);
  });

  test('a point above the board has no target', () => {
    expect(findLaneIndex(computeKanbanLayout(), VIEWPORT, 0, { x: 195, y: -1 })).toBeNull();
  });
});

describe('edge direction', () => {
  test.each([
    [10, -1],
    [195, 0],
    [380, 1],
  ])('a drag from the middle to x = %i gives %i', (x, expectedDirection) => {
    expect(getEdgeDirection(195, x, VIEWPORT.width)).toBe(expectedDirection);
  });

  test('a card lifted near an edge does not scroll the board', () => {
    expect(getEdgeDirection(40, 38, VIEWPORT.width)).toBe(0);
  });
});
