import { fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../../src/components/tabRole';
import { advanceTime } from './renderApp';

/** Presses the last element with role and name, which is the one in a dialog if one is open. */
export async function pressElement(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export function pressButton(name) {
  return pressElement('button', name);
}

export async function pressTab(name) {
  const isTab = element => element.props.accessibilityState.selected !== undefined;
  fireEvent.press(screen.getAllByRole(TAB_ROLE, { name }).find(isTab));
  await advanceTime();
}

/** Opens a flight screen from its tile on Home. */
export function openTile(screenName) {
  return pressButton(new RegExp(`^${screenName},`));
}

export function getInput(label) {
  return screen.getAllByLabelText(label).findLast(element => element.type === 'TextInput');
}

/** Replaces the text of the field named label, then leaves the field. */
export async function enterText(label, text) {
  fireEvent(getInput(label), 'focus');
  fireEvent.changeText(getInput(label), text);
  fireEvent(getInput(label), 'blur');
  await advanceTime();
}
