import type { ReactNode } from 'react';
import type { Arrangement } from '../../rules/boardLayout';
import type { ToneName } from '../../theme/colors';
import type { IconName } from '../../types/content';
import type { BoardName, LaneId } from '../../types/task';

export interface LaneDefinition {
  id: LaneId;
  title: string;
  description: string;
  /** Shown while the lane has no tasks. */
  emptyMessage: string;
  icon: IconName;
  tone: ToneName;
  /** A control beside the title. */
  headerAction?: ReactNode;
}

export interface BoardDefinition {
  name: BoardName;
  preferredArrangement: Arrangement;
  /** In reading order. A new task goes to the first lane by default. */
  lanes: [LaneDefinition, ...LaneDefinition[]];
}

/** Asks the board to scroll to the top of a lane. Each new object is one request. */
export interface RevealRequest {
  laneId: LaneId;
}
