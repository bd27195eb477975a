export const addItem = {};
