export const required = (column) => column.notNull();

export const primary = (column) => column.notNull().primaryKey();

export const counter = (column) => column.notNull().defaultTo(0);
