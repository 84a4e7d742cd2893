export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.06)' },
  raised: { boxShadow: '0 6px 16px rgba(17, 24, 39, 0.2)' },
};
