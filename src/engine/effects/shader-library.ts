/** SkSL functions that every effect and generator may call. */
export const SHADER_LIBRARY = '';
