import { getButton } from './app';

/** Chooses the code that the preview's camera reports. */
export function chooseCode(page, label) {
  return page.getByLabel('Code in view').selectOption({ label });
}

export async function scanCode(page, label) {
  await getButton(page, 'Scan label').click();
  await chooseCode(page, label);
}

/** Opens the label's link as the phone's camera app does. */
export function openLabelLink(page, equipment) {
  return page.goto(`/#plenum://equipment/${equipment.id}`);
}
