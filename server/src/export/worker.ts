import { serveTask } from '../workers/serveTask';
import { makeWorkbook } from './workbook';

serveTask(makeWorkbook);
