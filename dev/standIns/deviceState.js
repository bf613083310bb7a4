/** The simulated device's state. Tests and the browser console set it through `localStorage`. */

export function readDeviceState(name, defaultValue) {
  return JSON.parse(localStorage.getItem(`device.${name}`)) ?? defaultValue;
}

export function writeDeviceState(name, value) {
  localStorage.setItem(`device.${name}`, JSON.stringify(value));
}
