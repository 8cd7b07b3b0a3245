import { CREATE_DICTATIONS } from './001-dictations'
import { CREATE_MEETINGS } from './004-meetings'
import { CREATE_SEARCH } from './005-search'

/** The statements that take the schema from one version to the next. */
export type Migration = string[]

/** A database's `user_version` counts the entries applied to it. Never edit a released entry. */
export const MIGRATIONS: Migration[] = [
  CREATE_DICTATIONS,
  CREATE_MEETINGS,
  CREATE_SEARCH,
]
