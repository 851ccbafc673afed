export interface Evidence {
  question: string
}
