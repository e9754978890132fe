export type Widgets = object;

export function createNativeWidgets(): Widgets {
  return {};
}
