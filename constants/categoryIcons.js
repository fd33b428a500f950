export const CATEGORY_ICONS = {
  clothes: 'shirt-outline',
  toys: 'extension-puzzle-outline',
  books: 'book-outline',
  stroller: 'baby-carriage',
  car_seat: 'car-child-seat',
  crib: 'cradle-outline',
  bike: 'bicycle-outline',
  feeding: 'baby-bottle-outline',
  other: 'cube-outline',
};
