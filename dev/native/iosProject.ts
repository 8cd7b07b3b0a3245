import { join } from 'node:path'
import { parse } from '@bacons/xcode/json'
import plist from 'plist'
import { createSourceReader } from './createSourceReader'

type BuildSettings = Record<string, string>

/** The fields that the checks read. Each object has only those of its `isa`. */
interface ProjectObject {
  isa: string
  name: string
  path?: string
  children?: string[]
  files: string[]
  fileRef: string
  mainGroup: string
  targets: string[]
  target: string
  dependencies: string[]
  buildPhases: string[]
  buildConfigurationList: string
  buildConfigurations: string[]
  buildSettings: BuildSettings
  packageProductDependencies: string[]
  productName: string
}

type ProjectObjects = Record<string, ProjectObject>

/** Paths are relative to the `ios` directory. */
export interface IosTarget {
  name: string
  sourcePaths: string[]
  resourcePaths: string[]
  embeddedPaths: string[]
  dependencyNames: string[]
  packageProductNames: string[]
  /** The target's own settings in Debug and in Release. */
  configurations: BuildSettings[]
}

export const {
  readFile: readIosFile,
  listPaths: listIosPaths,
  searchFiles: searchIosFiles,
} = createSourceReader('src/mobile/ios')

export function readIosPlist(path: string): plist.PlistValue {
  return plist.parse(readIosFile(path))
}

export function readIosTargets(): IosTarget[] {
  const { objects, rootObject } = parse(
    readIosFile('Orbquill.xcodeproj/project.pbxproj')
  ) as { objects: ProjectObjects; rootObject: string }
  const project = objects[rootObject]
  const pathsById = Object.fromEntries(
    resolvePaths(objects, project.mainGroup, '')
  )
  return project.targets.map((id) =>
    readTarget(objects[id], objects, pathsById)
  )
}

function resolvePaths(
  objects: ProjectObjects,
  id: string,
  parentPath: string
): [id: string, path: string][] {
  const { isa, name, path = '', children = [] } = objects[id]
  // A variant group stands for one file in each language's directory.
  if (isa === 'PBXVariantGroup') return [[id, join(parentPath, name)]]
  const fullPath = join(parentPath, path)
  return [
    [id, fullPath],
    ...children.flatMap((childId) => resolvePaths(objects, childId, fullPath)),
  ]
}

function readTarget(
  target: ProjectObject,
  objects: ProjectObjects,
  pathsById: Record<string, string>
): IosTarget {
  const listPhasePaths = (isa: string): string[] =>
    target.buildPhases
      .filter((id) => objects[id].isa === isa)
      .flatMap((id) => objects[id].files)
      .map((id) => pathsById[objects[id].fileRef])
  const { buildConfigurations } = objects[target.buildConfigurationList]
  return {
    name: target.name,
    sourcePaths: listPhasePaths('PBXSourcesBuildPhase'),
    resourcePaths: listPhasePaths('PBXResourcesBuildPhase'),
    embeddedPaths: listPhasePaths('PBXCopyFilesBuildPhase'),
    dependencyNames: target.dependencies.map(
      (id) => objects[objects[id].target].name
    ),
    packageProductNames: target.packageProductDependencies.map(
      (id) => objects[id].productName
    ),
    configurations: buildConfigurations.map((id) => objects[id].buildSettings),
  }
}
