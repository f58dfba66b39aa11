import { Linking } from 'react-native';
import { createLinkSource } from '../links';

const LINK_URL = 'shiftproof://invite?code=A';

const addEventListener = jest.spyOn(Linking, 'addEventListener');
const getInitialUrl = jest.spyOn(Linking, 'getInitialURL');

function emitLink() {
  addEventListener.mock.lastCall[1]({ url: LINK_URL });
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

beforeEach(() => void getInitialUrl.mockResolvedValue(null));

describe('the launch link', () => {
  beforeEach(() => void getInitialUrl.mockResolvedValue(LINK_URL));

  it('is not reported again to a later subscriber', async () => {
    const links = createLinkSource();
    const unsubscribe = links.onOpen(jest.fn());
    await flushPromises();
    unsubscribe();
    const listener = jest.fn();

    links.onOpen(listener);
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  it('is kept when a subscriber leaves before it arrives', async () => {
    const links = createLinkSource();
    const listener = jest.fn();

    links.onOpen(jest.fn())();
    links.onOpen(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[LINK_URL]]);
  });
});

it('reports a link that arrives while the app runs', () => {
  const listener = jest.fn();
  createLinkSource().onOpen(listener);

  emitLink();

  expect(listener).toHaveBeenCalledWith(LINK_URL);
});

it('holds a link that arrives before any screen is mounted', () => {
  const links = createLinkSource();
  const listener = jest.fn();
  emitLink();

  links.onOpen(listener);

  expect(listener).toHaveBeenCalledWith(LINK_URL);
});

it('reports a held link once', () => {
  const links = createLinkSource();
  const listener = jest.fn();
  emitLink();

  links.onOpen(listener)();
  links.onOpen(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
