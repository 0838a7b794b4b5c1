export const premium = {
  title: 'Premium',
  unavailable: 'Purchases are not available here.',
};
