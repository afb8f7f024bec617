export const categoryLabels = {
  clothing: 'Clothing',
  toys: 'Toys',
  books: 'Books',
  baby_equipment: 'Baby equipment',
  nursery_furniture: 'Nursery furniture',
  school_and_sport: 'School and sport',
  other: 'Other',
} as const;

export type CategoryId = keyof typeof categoryLabels;

export const categoryIds = Object.keys(categoryLabels) as CategoryId[];
