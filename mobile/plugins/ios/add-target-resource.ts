import { IOSConfig, type XcodeProject } from 'expo/config-plugins';

/**
 * Makes a target copy a file reference or variant group into its bundle. The xcode package finds the
 * resources phase by its comment, which expo-sharing renames, and would then pick the wrong target.
 */
export function addTargetResource(
  project: XcodeProject,
  targetName: string,
  { fileRef, basename }: { fileRef: string; basename: string },
): void {
  const uuid = project.generateUuid();
  project.addToPbxBuildFileSection({ uuid, fileRef, basename, group: 'Resources' });

  const resourcePhases = project.hash.project.objects.PBXResourcesBuildPhase;
  const [, { buildPhases }] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  const phase = buildPhases.find(({ value }: { value: string }) => value in resourcePhases);
  resourcePhases[phase.value].files.push({ value: uuid, comment: `${basename} in Resources` });
}
