export { default as Shimmer, Circle, Rect } from 'react-content-loader/native';
