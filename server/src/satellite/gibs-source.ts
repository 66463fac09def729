export class GibsSource {
  constructor(readonly options: { origin: string }) {}
}
