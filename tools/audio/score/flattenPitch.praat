# Replaces each clip's pitch contour with a constant.

form Flatten pitch
    sentence Table_path
endform

jobs = Read Table from tab-separated file: table_path$
for row to object[jobs].nrow
    sound = Read from file: object$[jobs, row, "inputPath"]
    duration = Get total duration
    pitchFloor = object[jobs, row, "pitchFloor"]
    pitchCeiling = object[jobs, row, "pitchCeiling"]
    manipulation = To Manipulation: 0.005, pitchFloor, pitchCeiling

    tier = Create PitchTier: "flat", 0, duration
    Add point: 0, sqrt(pitchFloor * pitchCeiling)
    plusObject: manipulation
    Replace pitch tier

    selectObject: manipulation
    flattened = Get resynthesis (overlap-add)
    nowarn Save as WAV file: object$[jobs, row, "outputPath"]
    removeObject: sound, manipulation, tier, flattened
endfor
