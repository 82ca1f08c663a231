import { createHostObject } from './createHostObject';

const LAYOUT = { x: 0, y: 0, width: 358, height: 600 };

function listDisplayedNodes(nodes) {
  return nodes
    .filter(node => node.props.display !== 'none')
    .flatMap(node => [node, ...listDisplayedNodes(node.children)]);
}

/** Keeps the view tree that React commits. It computes no layout: every view reports `LAYOUT`. */
export function createFakeFabric() {
  let rootNodes = [];
  let handleEvent;
  const measuredTags = new Set();

  function cloneNode(node, changedProps, children) {
    return createHostObject({ ...node, props: { ...node.props, ...changedProps }, children });
  }

  function dispatchEvent(node, eventName, payload = {}) {
    handleEvent(node.instanceHandle, eventName, { target: node.tag, ...payload });
  }

  const uiManager = {
    createNode: (tag, viewName, _rootTag, props, instanceHandle) =>
      createHostObject({ tag, viewName, props: { ...props }, instanceHandle, children: [] }),
    cloneNodeWithNewProps: (node, props) => cloneNode(node, props, node.children),
    cloneNodeWithNewChildren: node => cloneNode(node, {}, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet, child) => childSet.push(child),
    completeRoot(_rootTag, childSet) {
      rootNodes = childSet;
    },
    registerEventHandler(handler) {
      handleEvent = handler;
    },
    dispatchCommand() {},
    setNativeProps() {},
  };

  return {
    uiManager,
    dispatchEvent,
    /** In depth-first order, so the nodes of the top screen come last. */
    listNodes: () => listDisplayedNodes(rootNodes),
    /** Calls `onLayout` once for each view that has it. */
    dispatchLayoutEvents() {
      for (const node of listDisplayedNodes(rootNodes)) {
        if (node.props.onLayout && !measuredTags.has(node.tag)) {
          measuredTags.add(node.tag);
          dispatchEvent(node, 'topLayout', { layout: LAYOUT });
        }
      }
    },
  };
}
