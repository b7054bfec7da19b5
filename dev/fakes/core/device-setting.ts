export interface DeviceSetting<Value> {
  getValue(): Value;
  setValue(value: Value): void;
}

/** A property of the fake device. It survives a reload, as a real one survives a relaunch. */
export function createDeviceSetting<Value>(
  name: string,
  defaultValue: Value,
): DeviceSetting<Value> {
  const key = `device/${name}`;
  return {
    getValue: () => {
      const json = localStorage.getItem(key);
      return json === null ? defaultValue : JSON.parse(json);
    },
    setValue: value => localStorage.setItem(key, JSON.stringify(value)),
  };
}
