const AS_BROWSER = { conditions: ['browser', 'import'] };

export const resolve = (specifier, context, next) =>
  next(specifier, specifier === '@firebase/firestore' ? { ...context, ...AS_BROWSER } : context);
