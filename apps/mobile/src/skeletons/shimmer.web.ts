export { default as Shimmer } from 'react-content-loader';

export const Circle = 'circle';
export const Rect = 'rect';
