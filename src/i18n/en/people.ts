export const people = {
  search: 'Name or employee number',
  none: 'No employees found',
  tryAnother: 'Try another part of the name or number.',
  officeImports: 'They show here once the office has imported them.',
  duty: { on: 'On duty', off: 'Off duty', left: 'Left' },
  cannotCall: 'This device cannot make calls.',
};
