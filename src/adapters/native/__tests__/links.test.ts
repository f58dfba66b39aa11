import { Linking } from 'react-native';
import { createLinkSource } from '../links';

const LINK_URL = 'shiftproof://invite?code=A';

const addEventListener = jest.spyOn(Linking, 'addEventListener');
const getInitialUrl = jest.spyOn(Linking, 'getInitialURL');

beforeEach(() => {
  addEventListener.mockReset().mockReturnValue({ remove: jest.fn() } as never);
  getInitialUrl.mockResolvedValue(LINK_URL);
});

it('reports the launch link to the first subscriber only', async () => {
  const links = createLinkSource();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];

  links.onOpen(firstListener);
  links.onOpen(secondListener);
  await Promise.resolve();

  expect([firstListener.mock.calls, secondListener.mock.calls]).toEqual([[[LINK_URL]], []]);
});

it('keeps the launch link when a subscriber leaves before it arrives', async () => {
  const links = createLinkSource();
  const listener = jest.fn();

  links.onOpen(jest.fn())();
  links.onOpen(listener);
  await Promise.resolve();

  expect(listener).toHaveBeenCalledWith(LINK_URL);
});

it('reports a link that arrives while the app runs', () => {
  getInitialUrl.mockResolvedValue(null);
  const listener = jest.fn();
  createLinkSource().onOpen(listener);

  addEventListener.mock.calls[0]![1]({ url: LINK_URL });

  expect(listener).toHaveBeenCalledWith(LINK_URL);
});
