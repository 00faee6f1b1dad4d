import { ApiError } from '@foyer/api-client/api-error';
import { hasFieldValues } from '@foyer/api-client/has-field-values';
import { renderHook } from '@testing-library/react-native';
import { useIdempotentRequest } from '../../src/api/use-idempotent-request';

/** The API saves each requestId once, and answers a repeat with its first result. */
function renderRequest(options = {}) {
  const textsByRequestId = new Map();
  const saveText = async ({ requestId, text }) => {
    if (!textsByRequestId.has(requestId)) textsByRequestId.set(requestId, text);
    return textsByRequestId.get(requestId);
  };
  const sendRequest = jest.fn(saveText);
  const matchesInput = (savedText, { text }) => savedText === text;
  const { result } = renderHook(() =>
    useIdempotentRequest({ sendRequest, matchesInput, ...options }),
  );
  const sendText = (text) => result.current({ text });

  async function sendWithTimeout(text, { isSaved }) {
    sendRequest.mockImplementationOnce(async (request) => {
      if (isSaved) await saveText(request);
      throw new Error('Request timed out');
    });
    await expect(sendText(text)).rejects.toThrow('Request timed out');
  }

  return { sendText, sendWithTimeout, listSavedTexts: () => [...textsByRequestId.values()] };
}

it('saves equal input twice when the first write was confirmed', async () => {
  const { sendText, listSavedTexts } = renderRequest();
  await sendText('Thanks');

  await sendText('Thanks');

  expect(listSavedTexts()).toEqual(['Thanks', 'Thanks']);
});

it('saves an edit when the first request never arrived', async () => {
  const { sendText, sendWithTimeout, listSavedTexts } = renderRequest();
  await sendWithTimeout('Monday', { isSaved: false });

  await sendText('Tuesday');

  expect(listSavedTexts()).toEqual(['Tuesday']);
});

describe('after a lost response', () => {
  it('saves an unchanged retry once', async () => {
    const { sendText, sendWithTimeout, listSavedTexts } = renderRequest();
    await sendWithTimeout('Monday', { isSaved: true });

    await sendText('Monday');

    expect(listSavedTexts()).toEqual(['Monday']);
  });

  it('rejects an edited retry with the reason', async () => {
    const { sendText, sendWithTimeout } = renderRequest();
    await sendWithTimeout('Monday', { isSaved: true });

    await expect(sendText('Tuesday')).rejects.toThrow(
      'Your earlier attempt went through, without these changes. Sending again adds another.',
    );
  });

  it('saves an edit that is sent again after that reason', async () => {
    const { sendText, sendWithTimeout, listSavedTexts } = renderRequest();
    await sendWithTimeout('Monday', { isSaved: true });
    await expect(sendText('Tuesday')).rejects.toThrow(ApiError);

    await sendText('Tuesday');

    expect(listSavedTexts()).toEqual(['Monday', 'Tuesday']);
  });

  it('keeps an item’s requestId across a write to another item', async () => {
    const { sendText, sendWithTimeout, listSavedTexts } = renderRequest({
      getItemId: ({ text }) => text,
    });
    await sendWithTimeout('Tote bag', { isSaved: true });
    await sendText('Mug');

    await sendText('Tote bag');

    expect(listSavedTexts()).toEqual(['Tote bag', 'Mug']);
  });
});

describe('hasFieldValues', () => {
  const savedKey = { id: '1', doorIds: ['a', 'b'], weeklyHours: { startTime: '09:00' } };

  it.each([
    [true, { doorIds: ['a', 'b'], weeklyHours: undefined }],
    [true, { weeklyHours: { startTime: '09:00' } }],
    [false, { doorIds: ['a'] }],
    [false, { weeklyHours: { startTime: '10:00' } }],
    [false, { weeklyHours: null }],
  ])('is %s for %j', (expected, input) => {
    expect(hasFieldValues(savedKey, input)).toBe(expected);
  });
});
