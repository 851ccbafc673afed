import { once } from 'node:events'
import { readSourceFile } from './file-reader.ts'

const [bytes] = (await once(process, 'message')) as [Uint8Array]
process.send?.(await readSourceFile(bytes), () => process.exit(0))
