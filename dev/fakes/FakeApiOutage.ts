/** While active, every request fails with status 503, whichever API the client points to. */
export class FakeApiOutage {
  isActive = false;

  setActive(isActive: boolean): void {
    this.isActive = isActive;
  }
}
