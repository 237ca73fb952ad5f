/** For a view that slides on every display frame. It only matters to public/index.html. */
export const GLIDING = { dataSet: { gliding: '' } };
