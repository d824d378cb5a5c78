import { createTV } from 'tailwind-variants';

// tailwind-merge must know the custom sizes, or it treats `text-body` as a color and drops it.
export const createVariants = createTV({
  twMergeConfig: {
    extend: {
      theme: {
        text: [
          'display',
          'title',
          'headline',
          'heading',
          'subheading',
          'button',
          'body',
          'caption',
          'overline',
        ],
        radius: ['tile', 'field', 'card', 'hero', 'sheet'],
      },
    },
  },
});
