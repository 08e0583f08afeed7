export function listIds(records) {
  return records.map(({ id }) => id)
}

export function expectRefusal(promise, code) {
  return expect(promise).rejects.toMatchObject({ code })
}
