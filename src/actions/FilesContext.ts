import type {Files} from '../services/Files';
import type {ActionContext} from './ActionContext';

export interface FilesContext extends ActionContext {
  files: Files;
}
