import rootConfig from '../../app.json';
import devConfig from '../../dev/app.config';
import { resolveProjectPath } from '../../tools/paths';

function listFilePaths(config, projectDirectory) {
  const relativePaths = JSON.stringify(config).match(/[^"]+\.(png|ts|ttf)(?=")/g);
  return relativePaths.map((file) => resolveProjectPath(projectDirectory, file));
}

test("the development project resolves the root project's assets and plugins", () => {
  expect(listFilePaths(devConfig, 'dev')).toEqual(listFilePaths(rootConfig, '.'));
});
