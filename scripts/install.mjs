// Installs the packages that are missing, for commands that need no build.
import { installPackages } from './lib/packages.mjs';

installPackages();
