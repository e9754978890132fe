import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '../../src/App';
import { createFakeServices } from '../fakes/fakeServices';

/** Launches the whole app on `services` and waits for its first screen. */
export async function launchApp(services) {
  await render(<App services={services} />);
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  return services;
}

/** Launches the whole app on new fakes, by default on 尾牙 2027 in Chinese. Returns the fakes. */
export function renderApp(options = {}) {
  return launchApp(createFakeServices({ now: '2027-01-23T10:00+08:00', ...options }));
}

/** Unmounts the app and launches it again on the same device. */
export async function restartApp(services) {
  await screen.unmount();
  return launchApp(services);
}

export async function pressControl(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
}

/** Delivers every tap before React renders again. */
export async function tapElementRepeatedly(element, tapCount) {
  await act(async () => {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) element.props.onClick({});
  });
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function swipeView(testID, translationX) {
  await act(() =>
    fireGestureHandler(getByGestureTestId(testID), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}
