import { loseNextResponse } from '../../support/fakeNetwork';
import { renderQueryApp } from '../../support/queries';
import { pressButton } from '../../support/renderApp';

async function requestService(condition) {
  await pressButton('Request service');
  await pressButton(condition);
}

test.each([
  ["It's down", true],
  ['It needs service', false],
])('"%s" raises an equipment query in two taps', async (condition, isEquipmentDown) => {
  const { network } = await renderQueryApp();
  await pressButton(/VS22-10482/);

  await requestService(condition);

  expect(network.getRequests('POST /queries')).toMatchObject([
    { body: { equipmentId: 'equipment-1', isEquipmentDown } },
  ]);
});

test('a retried service request repeats its id', async () => {
  const { network } = await renderQueryApp();
  await pressButton(/VS22-10482/);
  loseNextResponse(network, 'POST /queries');
  await requestService("It's down");

  await requestService("It's down");

  const [first, second] = network.getRequests('POST /queries');
  expect(second.body.id).toBe(first.body.id);
});
