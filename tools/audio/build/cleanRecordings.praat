# Removes the DC offset and the mains hum from each recording. Also writes the recording's low
# band, in which voicing dominates, and that band's pitch track.

form Clean recordings
    sentence Table_path
endform

jobs = Read Table from tab-separated file: table_path$
for row to object[jobs].nrow
    Read from file: object$[jobs, row, "inputPath"]
    duration = Get total duration
    Subtract mean
    Formula: "self * min(1, x / 0.002, (duration - x) / 0.01)"
    # The padding lets the pitch analysis window reach both ends of the recording.
    Extract part: -0.05, duration + 0.05, "rectangular", 1, "no"
    Filter (stop Hann band): 0, 75, 8
    Scale peak: 0.5
    Save as WAV file: object$[jobs, row, "cleanPath"]

    Filter (pass Hann band): 0, 900, 100
    Save as WAV file: object$[jobs, row, "lowBandPath"]

    frameStep = object[jobs, row, "frameStep"]
    To Pitch (ac): frameStep, 80, 15, "no", 0.02, 0.35, 0.01, 0.6, 0.2, 230
    pitch# = List values at times: from_to_by#(0, duration + 0.1, frameStep), "Hertz", "linear"
    writeFileLine: object$[jobs, row, "pitchPath"], pitch#

    select all
    minusObject: jobs
    Remove
endfor
