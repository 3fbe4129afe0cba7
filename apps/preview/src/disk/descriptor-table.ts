/** Numbers the worker's open objects, so that the page can refer to them in messages. */
export class DescriptorTable<Value> {
  private readonly values = new Map<number, Value>();
  private nextDescriptor = 1;

  add(value: Value): number {
    this.values.set(this.nextDescriptor, value);
    return this.nextDescriptor++;
  }

  get(descriptor: number): Value {
    const value = this.values.get(descriptor);
    if (value === undefined) throw new Error(`EBADF: descriptor ${descriptor} is closed`);
    return value;
  }

  remove(descriptor: number): Value {
    const value = this.get(descriptor);
    this.values.delete(descriptor);
    return value;
  }
}
