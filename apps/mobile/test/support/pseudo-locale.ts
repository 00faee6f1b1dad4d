import {
  findUntranslatedTexts,
  listUserTexts,
  PSEUDO_LOCALE,
} from '@foyer/contracts/test/pseudo-locale';
import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { FakeApi } from './fake-api';
import { renderApp } from './render-app';

const TEXT_PROPS = [
  'accessibilityHint',
  'accessibilityLabel',
  'aria-label',
  'placeholder',
  'title',
];

const { getReply } = FakeApi.prototype;
let replyTexts = [];

jest.spyOn(FakeApi.prototype, 'getReply').mockImplementation(async function (request) {
  const reply = await getReply.call(this, request);
  replyTexts.push(...listUserTexts(reply));
  return reply;
});

export function setDeviceLanguage(languageTag) {
  getLocales.mockReturnValue([{ languageTag }]);
}

beforeEach(() => {
  replyTexts = [];
  setDeviceLanguage('en-US');
});

/** Takes the options of renderApp. */
export function renderInPseudoLocale(options) {
  setDeviceLanguage(PSEUDO_LOCALE);
  return renderApp(options);
}

/** Leaves out hidden headers and the screens below the current one. */
function listTexts(node) {
  if (typeof node === 'string') return [node];
  if (node.props['aria-hidden'] || node.props.hidden) return [];
  const propTexts = TEXT_PROPS.flatMap((name) => node.props[name] ?? []);
  return [...propTexts, ...(node.children ?? []).flatMap(listTexts)];
}

/** The English on the screen, apart from the API's replies and `typedTexts`. */
export function findUntranslatedScreenTexts(typedTexts = []) {
  const texts = [screen.toJSON()].flat().flatMap(listTexts);
  return findUntranslatedTexts(texts, [...replyTexts, ...typedTexts]);
}
