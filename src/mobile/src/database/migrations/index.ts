import { CREATE_DICTATIONS } from './001-dictations'
import { CREATE_TERMS } from './002-terms'
import { CREATE_PLACES } from './003-places'
import { CREATE_MEETINGS } from './004-meetings'
import { CREATE_SEARCH } from './005-search'
import { CREATE_PLACE_REFERENCES } from './006-place-references'

/** The statements that take the schema from one version to the next. */
export type Migration = string[]

/** A database's `user_version` counts the entries applied to it. Never edit a released entry. */
export const MIGRATIONS: Migration[] = [
  CREATE_DICTATIONS,
  CREATE_TERMS,
  CREATE_PLACES,
  CREATE_MEETINGS,
  CREATE_SEARCH,
  CREATE_PLACE_REFERENCES,
]
