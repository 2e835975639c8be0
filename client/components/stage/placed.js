/** The style that puts a view on one of the stage's rectangles. */
export const placed = ({ x, y, width, height }) => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
});
