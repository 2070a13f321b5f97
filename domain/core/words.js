/** "1 change", "3 changes" */
export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;
