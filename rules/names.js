const collator = new Intl.Collator('en', { numeric: true });

/** The order of people's names everywhere: Émile beside Emma, and Student 2 before Student 10. */
export const compareNames = (a, b) => collator.compare(a, b);
