// @date-fns/tz reads UTC offsets from Intl.DateTimeFormat with timeZoneName 'longOffset', and
// supports Hermes only with this polyfill. It uses no other part of Intl.
// The polyfill's default time zone is UTC, so format dates with @foyer/contracts/time-format.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
