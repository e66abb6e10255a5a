export function printJsonLine(value: object): void {
  console.log(JSON.stringify(value));
}
