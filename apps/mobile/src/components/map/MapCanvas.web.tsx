export { DrawnMap as MapCanvas } from './DrawnMap';
