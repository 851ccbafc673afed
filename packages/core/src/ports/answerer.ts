export type Answerer = object
