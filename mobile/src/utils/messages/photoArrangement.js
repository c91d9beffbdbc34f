function fitInGrid(photos, area, gap, columnCount) {
  const rowCount = Math.ceil(photos.length / columnCount);
  const cellWidth = (area.width - gap * (columnCount - 1)) / columnCount;
  const cellHeight = (area.height - gap * (rowCount - 1)) / rowCount;
  return photos.map(({ width, height }) => {
    const scale = Math.max(0, Math.min(cellWidth / width, cellHeight / height));
    return { width: Math.floor(width * scale), height: Math.floor(height * scale) };
  });
}

function sumAreas(sizes) {
  return sizes.reduce((total, { width, height }) => total + width * height, 0);
}

/** Returns the size of each of photos, in the grid that shows them whole and largest in area. */
export function arrangePhotos(photos, area, gap) {
  return photos
    .map((_photo, index) => fitInGrid(photos, area, gap, index + 1))
    .reduce((best, sizes) => (sumAreas(sizes) > sumAreas(best) ? sizes : best));
}
