import {type DateFormats, getDateFormats} from '../format/dateFormats';
import {useServices} from './useServices';

export function useDateFormats(): DateFormats {
  return getDateFormats(useServices().dateLocale);
}
