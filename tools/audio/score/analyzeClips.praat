# Writes each clip's pitch, F1 and F2 tracks, one to a line, and its MFCCs, one frame to a line.

form Analyze clips
    sentence Table_path
endform

padding = 0.05

jobs = Read Table from tab-separated file: table_path$
for row to object[jobs].nrow
    frameStep = object[jobs, row, "frameStep"]
    formantRatio = object[jobs, row, "formantRatio"]
    pitchFloor = object[jobs, row, "pitchFloor"]
    pitchCeiling = object[jobs, row, "pitchCeiling"]

    Read from file: object$[jobs, row, "wavPath"]
    duration = Get total duration
    times# = from_to_by#(0, duration, frameStep)
    Subtract mean
    Extract part: -padding, duration + padding, "rectangular", 1, "yes"
    # Mains hum would be tracked as pitch.
    sound = Filter (stop Hann band): 0, 65, 5
    Shift times to: "start time", -padding

    To Pitch (ac): frameStep, pitchFloor, 15, "no", 0.03, 0.35, 0.04, 0.35, 0.14, pitchCeiling
    pitch# = List values at times: times#, "Hertz", "linear"

    selectObject: sound
    To Formant (burg): 2 * frameStep, 5, 5000 * formantRatio, 0.025, 50
    firstFormant# = zero#(size(times#))
    secondFormant# = zero#(size(times#))
    for frame to size(times#)
        firstFormant#[frame] = Get value at time: 1, times#[frame], "hertz", "linear"
        secondFormant#[frame] = Get value at time: 2, times#[frame], "hertz", "linear"
    endfor
    writeFileLine: object$[jobs, row, "tracksPath"],
    ... pitch#, newline$, firstFormant#, newline$, secondFormant#

    # Slowing the clip by formantRatio maps its formants to a male vocal tract. Praat's window is
    # twice windowLength, so a margin of windowLength centres the first frame on the clip's start.
    windowLength = 0.015
    selectObject: sound
    sampleRate = Get sampling frequency
    Extract part: -windowLength, duration + windowLength, "rectangular", 1, "no"
    Override sampling frequency: sampleRate / formantRatio
    To MFCC: 12, windowLength * formantRatio, frameStep * formantRatio, 100, 100, 2800
    To Matrix
    Transpose
    Formula: "round(self)"
    Save as headerless spreadsheet file: object$[jobs, row, "mfccPath"]

    select all
    minusObject: jobs
    Remove
endfor
