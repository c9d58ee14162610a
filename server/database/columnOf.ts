/** The column that holds an API field: regionCode is in region_code. */
export const columnOf = (field: string) =>
  field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
