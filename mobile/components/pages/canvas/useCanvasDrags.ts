export type { Preview } from './canvasDrags';
