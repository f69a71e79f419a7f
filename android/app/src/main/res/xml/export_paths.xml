<?xml version="1.0" encoding="utf-8"?>
<paths>
    <!-- EXPORTS_DIRECTORY in src/projects/storagePaths.ts -->
    <files-path name="exports" path="exports/" />
</paths>
