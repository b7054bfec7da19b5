import { createContext, runInContext } from 'node:vm';

interface Worklet {
  __initData: { code: string };
  __closure: unknown[];
}

type AnyFunction = (...args: unknown[]) => unknown;

/** Has the language's built-in globals and nothing else, like a phone's UI runtime. */
const context = createContext({});
const hostObjects = new WeakSet<object>();
const compiledWorklets = new Map<string, AnyFunction>();
const transferredWorklets = new WeakMap<object, AnyFunction>();
const remoteFunctions = new WeakMap<object, AnyFunction>();

/** Makes `value` cross to the UI runtime by reference, as a native object or function does. */
export function markHostObject<Value extends object>(value: Value): Value {
  hostObjects.add(value);
  return value;
}

function isWorklet(value: object): value is Worklet {
  return '__initData' in value;
}

/** Rebuilds a worklet from the code string and the closure that the Babel plugin attached. */
function transferWorklet(worklet: Worklet): AnyFunction {
  const cached = transferredWorklets.get(worklet);
  if (cached) {
    return cached;
  }
  const { code } = worklet.__initData;
  // Strict mode turns a write to captured, frozen data into an error.
  const compiled: AnyFunction =
    compiledWorklets.get(code) ?? runInContext(`'use strict';${code}`, context);
  compiledWorklets.set(code, compiled);
  const receiver = { __closure: transfer(worklet.__closure), _recur: compiled };
  receiver._recur = compiled.bind(receiver);
  transferredWorklets.set(worklet, receiver._recur);
  return receiver._recur;
}

function transferRemoteFunction(original: AnyFunction): AnyFunction {
  const remoteFunction = () => {
    throw new Error(
      `The UI runtime called ${original.name || 'a function'}, which is not a worklet`,
    );
  };
  remoteFunctions.set(remoteFunction, original);
  return remoteFunction;
}

/** Copies `value` as react-native-worklets does. A class instance does not arrive. */
function transfer(value: unknown): unknown {
  if (typeof value === 'function' && !hostObjects.has(value)) {
    return isWorklet(value)
      ? transferWorklet(value)
      : transferRemoteFunction(value as AnyFunction);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const isSkiaObject = '__typename__' in value;
  if (isSkiaObject || hostObjects.has(value)) {
    return value;
  }
  if (Array.isArray(value)) {
    return Object.freeze(value.map(transfer));
  }
  if (value instanceof Map) {
    return new Map([...value].map(([key, item]) => [key, transfer(item)]));
  }
  if (ArrayBuffer.isView(value)) {
    return (value as Uint8Array).slice();
  }
  if (Object.getPrototypeOf(value) !== Object.prototype) {
    return undefined;
  }
  const entries = Object.entries(value).map(([key, item]) => [
    key,
    transfer(item),
  ]);
  return Object.freeze(Object.fromEntries(entries));
}

export function scheduleOnUI(worklet: AnyFunction, ...args: unknown[]): void {
  const [uiWorklet, ...uiArgs] = transfer([worklet, ...args]) as unknown[];
  queueMicrotask(() => (uiWorklet as AnyFunction)(...uiArgs));
}

export const scheduleOnRN = markHostObject(
  (callback: AnyFunction, ...args: unknown[]): void => {
    const original = remoteFunctions.get(callback) ?? callback;
    queueMicrotask(() => original(...args));
  },
);

export function makeMutable<Value>(value: Value): { value: Value } {
  return markHostObject({ value });
}

/** The names of the functions reachable from `root`, through data and closures, that are not worklets. */
export function listNonWorklets(
  root: unknown,
  visited = new Set<unknown>(),
): string[] {
  const isReference =
    typeof root === 'function' || (typeof root === 'object' && root !== null);
  if (!isReference || hostObjects.has(root) || visited.has(root)) {
    return [];
  }
  visited.add(root);
  if (typeof root !== 'function') {
    return Object.values(root).flatMap(item => listNonWorklets(item, visited));
  }
  return isWorklet(root)
    ? listNonWorklets(root.__closure, visited)
    : [root.name];
}
