/** An update that carries only the edited fields keeps what another device changed while the form was open. */
export function getChangedFields<Fields extends object>(initialFields: Fields, fields: Fields): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in fields) {
    if (JSON.stringify(fields[name]) !== JSON.stringify(initialFields[name])) {
      changes[name] = fields[name];
    }
  }
  return changes;
}
