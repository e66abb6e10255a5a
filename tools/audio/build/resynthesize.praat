# Gives each unit its formant shift, durations and pitch contour in one PSOLA pass.

form Resynthesize units
    sentence Table_path
endform

padding = 0.05
epsilon = 0.0001

jobs = Read Table from tab-separated file: table_path$
for row to object[jobs].nrow
    # Overlap-add cuts voiceless sound at random points. Seeding each job keeps a clip's bytes
    # independent of the other jobs.
    random_initializeWithSeedUnsafelyButPredictably: 1

    formantRatio = object[jobs, row, "formantRatio"]
    consonantDuration = object[jobs, row, "consonantDuration"]
    voicedDuration = object[jobs, row, "voicedDuration"]

    # Playing the unit faster raises its formants and its pitch by formantRatio.
    Read from file: object$[jobs, row, "inputPath"]
    sampleRate = Get sampling frequency
    Override sampling frequency: sampleRate * formantRatio
    Resample: sampleRate, 50
    unitDuration = Get total duration
    voiceOnset = padding + object[jobs, row, "voiceOnset"] / formantRatio
    unitEnd = padding + unitDuration
    sound = Extract part: -padding, unitDuration + padding, "rectangular", 1, "no"

    # Strong low frequencies in a voiceless consonant are a breath on the microphone, which sounds
    # like a thump or like voicing.
    if voiceOnset > padding + 0.02
        rumble = Filter (pass Hann band): 0, 300, 100
        consonantRms = Get root-mean-square: padding, voiceOnset - 0.01
        voicedRms = Get root-mean-square: voiceOnset, unitEnd
        selectObject: sound
        if consonantRms > 0.25 * voicedRms
            Formula: "self - 0.9 * object[rumble] * max(0, min(1, (voiceOnset - x) / 0.01))"
        endif
    endif

    pitchFloor = object[jobs, row, "pitchFloor"] * formantRatio
    pitchCeiling = object[jobs, row, "pitchCeiling"] * formantRatio
    Filter (pass Hann band): 0, 900 * formantRatio, 100
    To Pitch (ac): 0.005, pitchFloor, 15, "no", 0.01, 0.2, 0.01, 0.6, 0.2, pitchCeiling
    Formula: "if x < voiceOnset - 0.005 then 0 else self fi"
    plusObject: sound
    manipulation = To Manipulation

    Create DurationTier: "durations", 0, unitEnd + padding
    Add point: padding - epsilon, 1
    if voiceOnset > padding
        Add point: padding, consonantDuration / (voiceOnset - padding)
        Add point: voiceOnset - epsilon, consonantDuration / (voiceOnset - padding)
    endif
    Add point: voiceOnset, voicedDuration / (unitEnd - voiceOnset)
    Add point: unitEnd, voicedDuration / (unitEnd - voiceOnset)
    Add point: unitEnd + epsilon, 1
    plusObject: manipulation
    Replace duration tier

    positions$# = splitByWhitespace$#(object$[jobs, row, "pitchPositions"])
    values$# = splitByWhitespace$#(object$[jobs, row, "pitchValues"])
    Create PitchTier: "contour", 0, unitEnd + padding
    for target to size(values$#)
        targetTime = voiceOnset + number(positions$#[target]) * (unitEnd - voiceOnset)
        Add point: targetTime, number(values$#[target])
    endfor
    plusObject: manipulation
    Replace pitch tier

    selectObject: manipulation
    Get resynthesis (overlap-add)
    Extract part: padding, padding + consonantDuration + voicedDuration, "rectangular", 1, "no"
    Scale peak: 0.5
    Save as WAV file: object$[jobs, row, "outputPath"]

    select all
    minusObject: jobs
    Remove
endfor
